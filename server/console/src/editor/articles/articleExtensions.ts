import {Mark} from '@tiptap/core';
import {TableKit} from '@tiptap/extension-table';
import StarterKit from '@tiptap/starter-kit';
import {CaptionedTable} from './CaptionedTable';
import {Figure} from './Figure';

/** The markup that the server's sanitizer keeps. A save would drop any other. */
export const articleExtensions = [
  StarterKit.configure({
    code: false,
    codeBlock: false,
    heading: {levels: [2, 3, 4]},
    link: {openOnClick: false},
    // It would store an empty paragraph after a final list or table.
    trailingNode: false,
  }),
  TableKit.configure({table: false}),
  CaptionedTable,
  Figure,
  createTagMark('sub'),
  createTagMark('sup'),
];

function createTagMark(tag: string): Mark {
  return Mark.create({
    name: tag,
    parseHTML: () => [{tag}],
    renderHTML: () => [tag, 0],
  });
}
