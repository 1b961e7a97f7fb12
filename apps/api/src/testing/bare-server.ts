// The yardstick for the sync benchmark: one Express route with one query, and nothing else.
import express from 'express';
import pg from 'pg';
import { listen } from '../utils/listen';

const pool = new pg.Pool({ connectionString: process.env.DATABASE_URL });
const app = express().get('/:id', async (request, response) => {
  response.json((await pool.query('select head from accounts where id = $1', [request.params.id])).rows);
});
console.log(`A bare route is running at ${(await listen(app, '127.0.0.1', [0])).url}`);
