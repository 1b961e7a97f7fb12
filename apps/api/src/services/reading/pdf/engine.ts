import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import type { Rect } from '../geometry';
import { refusals } from '../refusal';

type Calls = { [Name in keyof WrappedPdfiumModule]: (...values: number[]) => number };

/** PDFium's C interface. The bare exports are several times cheaper to call than the package's wrappers. */
export type Engine = {
  call: Calls & { malloc(bytes: number): number; free(pointer: number): void; memory: { buffer: ArrayBuffer } };
  wrapped: WrappedPdfiumModule;
  /** Where calls write their results. */
  out: number;
  float(index: number): number;
  double(index: number): number;
  int(index: number): number;
};
export const OUT_BYTES = 256;
const PASSWORD_ERROR = 4;
const SECURITY_ERROR = 5;

async function startEngine(): Promise<Engine> {
  const wasm = await readFile(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm'));
  const wrapped = await init({ wasmBinary: wasm });
  wrapped.PDFiumExt_Init();
  const call = wrapped.pdfium.wasmExports as unknown as Engine['call'];
  const out = call.malloc(OUT_BYTES);
  let floats = new Float32Array(0);
  let doubles = new Float64Array(0);
  // A view empties when the memory grows.
  return {
    call,
    wrapped,
    out,
    float: (index) => floats[index] ?? (floats = new Float32Array(call.memory.buffer, out, 8))[index] ?? 0,
    double: (index) => doubles[index] ?? (doubles = new Float64Array(call.memory.buffer, out, 4))[index] ?? 0,
    int: (index) => new DataView(call.memory.buffer).getInt32(out + index * 4, true),
  };
}

let started: Promise<Engine> | undefined;

export async function withDocument<Result>(
  bytes: Uint8Array,
  use: (engine: Engine, document: number) => Result,
): Promise<Result> {
  const engine = await (started ??= startEngine());
  const { call } = engine;
  const data = call.malloc(bytes.length);
  new Uint8Array(call.memory.buffer).set(bytes, data);
  const document = call.FPDF_LoadMemDocument(data, bytes.length, 0);
  try {
    if (document) return use(engine, document);
    throw [PASSWORD_ERROR, SECURITY_ERROR].includes(call.FPDF_GetLastError())
      ? refusals.password()
      : refusals.damagedPdf();
  } finally {
    call.FPDF_CloseDocument(document);
    call.free(data);
  }
}

export function withPage<Result>({ call }: Engine, document: number, number: number, use: (page: number) => Result) {
  const page = call.FPDF_LoadPage(document, number - 1);
  if (!page) throw refusals.damagedPdf();
  try {
    return use(page);
  } finally {
    call.FPDF_ClosePage(page);
  }
}

export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export const readMatrix = ({ float }: Engine): Matrix => [float(0), float(1), float(2), float(3), float(4), float(5)];

/** `inner`, then `outer`. */
export function combine([a, b, c, d, e, f]: Matrix, outer: Matrix): Matrix {
  const [p, q, r, s, t, u] = outer;
  return [a * p + b * r, a * q + b * s, c * p + d * r, c * q + d * s, e * p + f * r + t, e * q + f * s + u];
}

export function mapRect(m: Matrix, x0: number, y0: number, x1: number, y1: number): Rect {
  return {
    left: Math.min(m[0] * x0, m[0] * x1) + Math.min(m[2] * y0, m[2] * y1) + m[4],
    top: Math.min(m[1] * x0, m[1] * x1) + Math.min(m[3] * y0, m[3] * y1) + m[5],
    right: Math.max(m[0] * x0, m[0] * x1) + Math.max(m[2] * y0, m[2] * y1) + m[4],
    bottom: Math.max(m[1] * x0, m[1] * x1) + Math.max(m[3] * y0, m[3] * y1) + m[5],
  };
}

/** A page as it is shown, in points, after `turns` further quarter turns clockwise. */
export type View = { width: number; height: number; turns: number; matrix: Matrix };

export function viewOf({ call, out, int }: Engine, page: number, turns: number): View {
  const [across, down] = [call.FPDF_GetPageWidthF(page), call.FPDF_GetPageHeightF(page)];
  const [width, height] = turns % 2 ? [down, across] : [across, down];
  const fine = 100;
  const step = 1000;
  const shown = (x: number, y: number) => {
    call.FPDF_PageToDevice(page, 0, 0, width * fine, height * fine, turns, x, y, out, out + 4);
    return [int(0) / fine, int(1) / fine] as const;
  };
  const [[e, f], [ax, ay], [bx, by]] = [shown(0, 0), shown(step, 0), shown(0, step)];
  return { width, height, turns, matrix: [(ax - e) / step, (ay - f) / step, (bx - e) / step, (by - f) / step, e, f] };
}
