import {Table} from '@tiptap/extension-table';

/** A table may contain only rows, so its caption is a plain-text attribute. */
export const CaptionedTable = Table.extend({
  addAttributes: () => ({
    caption: {
      default: '',
      parseHTML: table => table.querySelector(':scope > caption')?.textContent,
    },
  }),

  parseHTML: () => [{tag: 'table'}, {tag: 'caption', ignore: true}],

  renderHTML: ({node: {attrs}}) =>
    attrs.caption
      ? [
          'table',
          ['caption', {contenteditable: 'false'}, attrs.caption],
          ['tbody', 0],
        ]
      : ['table', ['tbody', 0]],

  // The default node view would not show the caption.
  addNodeView: () => null,
});
