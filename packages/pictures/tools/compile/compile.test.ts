import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compileOrThrow } from '.';
import { svgFile } from '../test/sources';

const parts = [
  svgFile(
    'kit',
    `<defs>
      <g id="head"><circle r="9" fill="currentColor"/><path d="M0 0H5"/></g>
      <path id="arm" class="tube" d="M0 0H9" stroke="context-fill" stroke-width="5"/>
    </defs>`
  ),
];
const built = body =>
  compileOrThrow({ parts, drawings: [svgFile('sample', body)] })
    .get('sample')
    .replace(/<\/?svg[^>]*>/g, '');

describe('compiling a drawing', () => {
  it('inlines a part in the colours that it inherits', () => {
    expect(built('<g color="#111"><use href="../../parts/kit.svg#head" fill="#222"/></g>')).toBe(
      '<circle r="9" fill="#111"/><path d="M0 0H5" fill="#222"/>'
    );
  });

  it('keeps the outline 3 px under nested and mirrored scales', () => {
    const scale = fc.integer({ min: 4, max: 18 }).map(tenths => tenths / 10);
    const keepsWidth = fc.property(scale, scale, (outer, inner) => {
      const markup = built(
        `<g transform="scale(${outer})"><circle r="4" transform="scale(-${inner} ${inner})"/></g>`
      );
      const width = Number(/stroke-width="(.*?)"/.exec(markup)?.[1] ?? 3);
      expect(Math.abs(width * outer * inner - 3)).toBeLessThan(0.2);
    });
    fc.assert(keepsWidth, { seed: 1 });
  });

  it('scales a tube, but not its outline', () => {
    expect(
      built('<use href="../../parts/kit.svg#arm" fill="#222" transform="scale(2)"/>')
    ).toContain(
      '<path d="M0 0H9" stroke-width="8"/><path d="M0 0H9" stroke="#222" stroke-width="5"/>'
    );
  });

  it('paints every outline of a joined group beneath every fill, however deep', () => {
    const inner = '<g class="joined"><circle r="2"/></g>';
    expect(built(`<g class="joined" fill="#fff"><circle r="1"/>${inner}</g>`)).toBe(
      '<circle r="1" stroke-width="6"/><circle r="2" stroke-width="6"/>' +
        '<circle r="1" fill="#fff" stroke="none"/><circle r="2" fill="#fff" stroke="none"/>'
    );
  });

  it('keeps a quote inside its attribute', () => {
    expect(built(`<path d='M0 0" onload="x'/>`)).toBe('<path d="M0 0&#34; onload=&#34;x"/>');
  });

  it.each([
    ['<text>a</text>', '<text> is not allowed'],
    ['<image href="a.png"/>', '<image> is not allowed'],
    ['<script>1</script>', '<script> is not allowed'],
    ['<linearGradient/>', '<linearGradient> is not allowed'],
    ['<circle r="4" filter="blur(1px)"/>', '"filter" is not allowed'],
    ['<circle r="4" onclick="x()"/>', '"onclick" is not allowed'],
    ['<circle r="4" transform="scale(1 2)"/>', '"scale(1 2)" is not'],
    ['<use href="../../parts/kit.svg#leg"/>', 'there is no part'],
    ['<use href="../../parts/kit.svg#head"/>', 'a part needs a "color"'],
  ])('refuses %s, naming the file and the cause', (body, cause) => {
    expect(() => built(body)).toThrow(`sample.svg: ${cause}`);
  });
});
