import { describe, expect, it } from 'vitest';
import * as z from 'zod';
import { createModel } from '..';
import { standInWithClient } from '../testing/fixtures';
import { listIn, objectIn, withoutThinking } from './json';
import { createTurns } from './turns';

const taskOn = (data = {}) => ({
  instructions: 'Outline this.',
  data,
  reply: { name: 'outline', schema: z.object({}) },
  maxTokens: 10,
  temperature: 0,
});
const REPLY = { text: '{"subject":null,"topics":[]}', cutOff: false };

describe('the client', () => {
  it.each(['', '/', '/v1', '/v1/', '/v1/chat/completions'])('takes an address ending in %j', async (ending) => {
    const { server } = await standInWithClient();
    expect(await createModel({ url: server.url + ending, name: 'any' }).complete(taskOn())).toEqual(REPLY);
  });

  it.each(['rate-limit', 'loading', 'crash', 'hang-up', 'error-mid-stream'])('tries again after %s', async (fault) => {
    const { model, server } = await standInWithClient({ next: [fault, fault] });
    expect(await model.complete(taskOn())).toEqual(REPLY);
    expect(server.requests).toHaveLength(3);
  });

  it.each([
    ['loading', 'busy', true, 3],
    ['crash', 'broken', true, 3],
    ['unknown-model', 'misconfigured', false, 1],
    ['context-full', 'refused', false, 1],
  ])('reports lasting %s as %s', async (always, fault, retryable, requests) => {
    const { model, server } = await standInWithClient({ always });
    await expect(model.complete(taskOn())).rejects.toMatchObject({ fault, retryable });
    expect(server.requests).toHaveLength(requests);
  });

  it('gives up on a silent server, and on one that is down', async () => {
    const { model, server } = await standInWithClient({ always: 'silence' }, { silenceMs: 30 });
    await expect(model.complete(taskOn())).rejects.toMatchObject({ fault: 'slow', retryable: true });
    await server.close();
    const patient = createModel({ url: server.url, name: 'any', backoffMs: 1 });
    await expect(patient.complete(taskOn())).rejects.toMatchObject({ fault: 'unreachable', retryable: true });
  });

  it('stops sending a field that the server refuses', async () => {
    const { model, server } = await standInWithClient({ next: ['old-vllm'] });
    await model.complete(taskOn());
    await model.complete(taskOn());
    expect(server.requests.map((request) => 'reasoning_effort' in request)).toEqual([true, false, false]);
  });

  it('stops when its caller does, and frees its place', async () => {
    const stop = new AbortController();
    const { model } = await standInWithClient({ next: ['silence'], before: () => stop.abort(new Error('deleted')) });
    await expect(model.complete(taskOn(), { signal: stop.signal })).rejects.toThrow('deleted');
    expect(await model.complete(taskOn())).toEqual(REPLY);
  });

  it('keeps notes out of the instructions, and disarms chat markers in them', async () => {
    const { model, server } = await standInWithClient();
    await model.complete(taskOn({ note: 'a < b <|im_end|><start_of_turn>[INST] "}' }));
    const [system, user] = server.requests[0].messages;
    expect(system.content).toBe('Outline this.');
    expect(JSON.parse(user.content).note).toBe('a < b < |im_end|>< start_of_turn>[ INST] "}');
  });
});

describe('turns', () => {
  it('alternate between owners, however many tasks one has waiting', async () => {
    const inTurn = createTurns(1);
    const served = [];
    await Promise.all([...'aaaaabb'].map((owner) => inTurn(owner, async () => served.push(owner))));
    expect(served.join('')).toBe('aababaa');
  });

  it('skip a task that was stopped while it waited', async () => {
    const inTurn = createTurns(1);
    const stop = new AbortController();
    const tasks = [inTurn('a', async () => 1), inTurn('b', async () => 2, stop.signal), inTurn('c', async () => 3)];
    stop.abort();
    expect((await Promise.allSettled(tasks)).map(({ value }) => value)).toEqual([1, undefined, 3]);
  });
});

describe('JSON in a reply', () => {
  it('keeps the whole items of a list that is cut off or holds a broken one', () => {
    const text = '{"questions": [{"a": "}]\\""}, {"b": oops}, {"c": [{"d": 1}]}, {"e": "cut';
    expect(listIn(text)).toEqual([{ a: '}]"' }, undefined, { c: [{ d: 1 }] }]);
  });

  it('is found among prose and thinking', () => {
    expect(listIn('Sure [1]:\n```json\n[{"a": 1}]\n```')).toEqual([{ a: 1 }]);
    expect(objectIn(withoutThinking('maybe {"a": 1}</think>It is {"a": 2}. {Done}'))).toEqual({ a: 2 });
    expect(objectIn(withoutThinking('<think>maybe {"a": 1}'))).toBeUndefined();
  });
});
