import {Node} from '@tiptap/core';

/** A photo whose content is its caption. */
export const Figure = Node.create({
  name: 'figure',
  group: 'block',
  content: 'inline*',
  isolating: true,
  draggable: true,

  addAttributes: () => ({src: {default: ''}, alt: {default: ''}}),

  parseHTML: () => [
    {
      tag: 'figure:has(img)',
      getAttrs: figure => readImageAttributes(figure.querySelector('img')!),
      contentElement: figure =>
        figure.querySelector('figcaption') ??
        document.createElement('figcaption'),
    },
    {tag: 'img[src]', getAttrs: readImageAttributes},
  ],

  renderHTML: ({node: {attrs}}) => [
    'figure',
    ['img', {...attrs, contenteditable: 'false'}],
    ['figcaption', 0],
  ],

  addKeyboardShortcuts: () => ({
    // The default would split the caption, and so repeat the photo.
    Enter: ({editor}) =>
      editor.isActive('figure') &&
      editor.commands.insertContentAt(editor.state.selection.$from.after(), {
        type: 'paragraph',
      }),
  }),
});

function readImageAttributes(image: HTMLElement): Record<string, string> {
  return {
    src: image.getAttribute('src') ?? '',
    alt: image.getAttribute('alt') ?? '',
  };
}
