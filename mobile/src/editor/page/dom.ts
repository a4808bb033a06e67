export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const created = document.createElement(tag);
  if (className) created.className = className;
  created.append(...children);
  return created;
}

/** A button that leaves the caret where it is, and a phone's keyboard as it is. */
export function button(className: string, onPress: () => void, ...children: Node[]): HTMLButtonElement {
  const created = element('button', className, ...children);
  created.type = 'button';
  created.addEventListener('mousedown', (event) => event.preventDefault());
  created.addEventListener('click', onPress);
  return created;
}

export function setText(target: Element, text: string): void {
  if (target.textContent !== text) target.textContent = text;
}

const SVG = 'http://www.w3.org/2000/svg';
const ICON_PATHS = {
  document: 'M6 3h8l5 5v13H6zM14 3v5h5M9.5 13h6M9.5 17h6',
  more: 'M12 4.5v1M12 11.5v1M12 18.5v1',
  clock: 'M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18M12 7v5l3.5 2',
};

export function icon(name: keyof typeof ICON_PATHS): SVGElement {
  const drawing = document.createElementNS(SVG, 'svg');
  drawing.setAttribute('viewBox', '0 0 24 24');
  drawing.setAttribute('aria-hidden', 'true');
  drawing.setAttribute('class', `note-icon note-icon-${name}`);
  drawing.appendChild(document.createElementNS(SVG, 'path')).setAttribute('d', ICON_PATHS[name]);
  return drawing;
}
