import { defineConfig } from 'vitest/config';
import { project } from './vitest.config';

export default defineConfig(project('faults', '{apps,packages}/**/*.faults.ts'));
