import sharp from 'sharp';
import { expect, it } from 'vitest';
import { transcribePage } from '.';
import { standInWithClient } from './testing/fixtures';

const page = await sharp({ create: { width: 40, height: 60, channels: 3, background: 'white' } })
  .webp()
  .toBuffer();

it("sends the page as a JPEG and returns the model's reading", async () => {
  const { model, server } = await standInWithClient({ transcript: '```markdown\n# Cells\n- 细胞\n```' });
  expect(await transcribePage(model, page)).toBe('# Cells\n- 细胞');
  expect(server.requests[0].messages[1].content[0].image_url.url).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});

it.each([[{}], [{ transcript: 'NO WRITING.' }], [{ transcript: 'Half a page', always: 'cut-off' }]])(
  'gives no reading, after one request, given %j',
  async (options) => {
    const { model, server } = await standInWithClient(options);
    expect(await transcribePage(model, page)).toBeNull();
    expect(server.requests).toHaveLength(1);
  },
);
