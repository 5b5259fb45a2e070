import { Parser } from 'htmlparser2';

export interface XmlElement {
  name: string;
  parentName: string | undefined;
  attributes: Record<string, string>;
  /** The element's own text, without that of its children. */
  text: string;
}

/** Calls `visit` with each element as it closes. Element names lose their namespace prefix. */
export function walkXml(xml: string | undefined, visit: (element: XmlElement) => void): void {
  const openElements: XmlElement[] = [];
  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
        openElements.push({ name, parentName: openElements.at(-1)?.name, attributes, text: '' });
      },
      ontext(text) {
        const element = openElements.at(-1);
        if (element) element.text += text;
      },
      onclosetag() {
        const element = openElements.pop();
        if (element) visit(element);
      },
    },
    { xmlMode: true },
  );
  parser.end(xml);
}

export function findElements(xml: string | undefined, name: string): XmlElement[] {
  const elements: XmlElement[] = [];
  walkXml(xml, (element) => {
    if (element.name === name) elements.push(element);
  });
  return elements;
}
