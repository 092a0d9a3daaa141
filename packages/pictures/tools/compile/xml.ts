import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';

export interface SvgNode {
  tag: string;
  attributes: Readonly<Record<string, string>>;
  children: SvgNode[];
}

function toNode(element: Element): SvgNode {
  return {
    tag: element.tagName,
    attributes: Object.fromEntries([...element.attributes].map(({ name, value }) => [name, value])),
    children: [...element.childNodes]
      .filter((child): child is Element => child.nodeType === child.ELEMENT_NODE)
      .map(toNode),
  };
}

export function parseSvg(text: string): SvgNode {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const root = parser.parseFromString(text, 'image/svg+xml').documentElement;
  if (root?.tagName !== 'svg') throw new Error('the root element is not <svg>');
  return toNode(root);
}

export function escapeXml(text: string): string {
  return text.replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`);
}

export function attributeText(attributes: Readonly<Record<string, string>>): string {
  return Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${escapeXml(value)}"`)
    .join('');
}
