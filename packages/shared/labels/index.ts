export { labelDrafts } from './drafts';
