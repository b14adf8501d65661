import { Parser } from 'htmlparser2';
import { RouteFileError } from '../route-file-error.js';

const MAX_ELEMENT_DEPTH = 100;

export const DAMAGED_XML_MESSAGE =
  'This file is truncated or its XML is damaged. Download it again.';

/** Element and attribute names are lowercase, and element names have no namespace prefix. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  text: string;
  /** The text of each direct child that has closed so far, by name. */
  childTexts: Map<string, string>;
}

/**
 * Calls visitElement as each element closes, so children come before their parent. It builds no
 * tree, because the DOM of a 25 MB recording takes over 1 GB.
 */
export function visitXmlElements(xml: string, visitElement: (element: XmlElement) => void): void {
  const openElements: XmlElement[] = [];
  let openTagEndIndex = 0;
  const parser: Parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        if (openElements.length === MAX_ELEMENT_DEPTH)
          throw new RouteFileError(DAMAGED_XML_MESSAGE);
        const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
        openElements.push({ name, attributes, text: '', childTexts: new Map() });
        openTagEndIndex = parser.endIndex;
      },
      ontext(text) {
        const element = openElements.at(-1);
        if (element) element.text += text;
      },
      onclosetag(_name, isImplied) {
        const element = openElements.pop();
        const isSelfClosing = parser.endIndex === openTagEndIndex;
        if (!element || (isImplied && !isSelfClosing))
          throw new RouteFileError(DAMAGED_XML_MESSAGE);
        openElements.at(-1)?.childTexts.set(element.name, element.text);
        visitElement(element);
      },
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );
  parser.end(xml);
}
