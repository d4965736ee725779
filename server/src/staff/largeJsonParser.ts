import express from 'express';

/** Articles and legal texts exceed the default limit. */
export const largeJsonParser = {
  contentType: 'application/json',
  parse: express.json({limit: '1mb'}),
};
