import { defineConfig } from 'drizzle-kit';

export default defineConfig({ dialect: 'postgresql', schema: './src/models/*.model.ts', out: './src/config/drizzle' });
