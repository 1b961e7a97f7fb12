/** A page's drawing commands. `jpeg` is drawn by `/Photo Do`, and `unicode` remaps the codes of the font `mapped`. */
export type PageSpec = {
  content: string;
  size?: [width: number, height: number];
  rotate?: number;
  jpeg?: { bytes: Uint8Array; width: number; height: number };
  unicode?: Record<string, string>;
};

export const A4: [number, number] = [595, 842];
// PDFium carries these faces, so fixtures look the same on a machine with no fonts.
const FONTS = { plain: 'Helvetica', bold: 'Helvetica-Bold', serif: 'Times-Roman', mono: 'Courier' };
const WINDOWS_CODES: Record<string, string> = {
  '•': '\x95',
  '–': '\x96',
  '—': '\x97',
  '‘': '\x91',
  '’': '\x92',
  '“': '\x93',
  '”': '\x94',
};

/** `y` is the baseline's height above the foot of the page. */
export function drawText(
  text: string,
  x: number,
  y: number,
  size = 11,
  font: keyof typeof FONTS | 'mapped' = 'plain',
): string {
  const coded = Buffer.from([...text].map((character) => WINDOWS_CODES[character] ?? character).join(''), 'latin1');
  return `BT /${font} ${size} Tf ${x} ${y} Td <${coded.toString('hex')}> Tj ET\n`;
}

function unicodeMap(unicode: Record<string, string>): string {
  const entries = Object.entries(unicode).map(
    ([code, text]) =>
      `<${Buffer.from(code, 'latin1').toString('hex')}> <${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`,
  );
  return `begincmap 1 begincodespacerange <00> <ff> endcodespacerange ${entries.length} beginbfchar ${entries.join('\n')} endbfchar endcmap`;
}

export function pdfOf(pages: PageSpec[]): Buffer {
  const objects = ['<< /Type /Catalog /Pages 2 0 R >>', ''];
  const add = (body: string) => `${objects.push(body)} 0 R`;
  const stream = (data: string, entries = '') =>
    add(`<< ${entries} /Length ${data.length} >>\nstream\n${data}\nendstream`);
  const font = (name: string, entries = '') =>
    add(`<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding /WinAnsiEncoding ${entries} >>`);
  const fonts = Object.entries(FONTS).map(([key, name]) => `/${key} ${font(name)}`);
  const kids = pages.map(({ content, size = A4, rotate = 0, jpeg, unicode }) => {
    const mapped = unicode ? `/mapped ${font('Helvetica', `/ToUnicode ${stream(unicodeMap(unicode))}`)}` : '';
    const photo = jpeg
      ? `/Photo ${stream(
          Buffer.from(jpeg.bytes).toString('latin1'),
          `/Subtype /Image /Width ${jpeg.width} /Height ${jpeg.height} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`,
        )}`
      : '';
    const resources = `<< /Font << ${fonts.join(' ')} ${mapped} >> /XObject << ${photo} >> >>`;
    return add(
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${size.join(' ')}] /Rotate ${rotate} /Resources ${resources} /Contents ${stream(content)} >>`,
    );
  });
  objects[1] = `<< /Type /Pages /Count ${kids.length} /Kids [${kids.join(' ')}] >>`;

  let file = '%PDF-1.7\n';
  const offsets = objects.map((body, index) => {
    const offset = file.length;
    file += `${index + 1} 0 obj\n${body}\nendobj\n`;
    return `${String(offset).padStart(10, '0')} 00000 n \n`;
  });
  const table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n${offsets.join('')}`;
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${file.length}\n%%EOF\n`;
  return Buffer.from(file + table + trailer, 'latin1');
}
