/** Returns the attribute text of each opening tag named `tagName`, with any namespace prefix. */
export function listTags(xml: string, tagName: string): string[] {
  const tag = new RegExp(`<(?:\\w+:)?${tagName}((?:\\s+[\\w:]+="[^"]*")*)\\s*/?>`, 'g');
  return Array.from(xml.matchAll(tag), ([, attributes = '']) => attributes);
}

/** Returns the attribute's value with its entities still escaped, or '' if it is absent. */
export function getAttribute(attributes: string, name: string): string {
  return new RegExp(`[\\s:]${name}="([^"]*)"`).exec(attributes)?.[1] ?? '';
}

/** "A" is 1, and "AA" is 27. */
export function parseColumnNumber(letters: string): number {
  let columnNumber = 0;
  for (let index = 0; index < letters.length; index += 1) {
    columnNumber = columnNumber * 26 + letters.charCodeAt(index) - 64;
  }
  return columnNumber;
}

/** Returns the archive path of each sheet in tab order, the order of read-excel-file's result. */
export function listSheetPaths(workbookXml: string, relationshipsXml: string): string[] {
  const targets = new Map(
    listTags(relationshipsXml, 'Relationship').map((attributes) => [
      getAttribute(attributes, 'Id'),
      getAttribute(attributes, 'Target'),
    ]),
  );
  return listTags(workbookXml, 'sheet').map((attributes) => {
    const target = targets.get(getAttribute(attributes, 'id')) ?? '';
    return target.startsWith('/') ? target.slice(1) : `xl/${target}`;
  });
}
