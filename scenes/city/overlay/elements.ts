/** Creates an element. `text` is assigned as `textContent`, so members' text is never parsed as markup. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  text = '',
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.className = className;
  element.textContent = text;
  return element;
}

export function createButton(className: string, text: string, onPress: () => void): HTMLButtonElement {
  const button = createElement('button', className);
  button.append(createElement('span', '', text));
  button.addEventListener('click', onPress);
  return button;
}
