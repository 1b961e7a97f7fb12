export { DiagnosticsScreen as default } from '@/features/lock/DiagnosticsScreen';
