import {environmentSchema, readEnvironment} from '../src/config.js';

const {shape} = environmentSchema;

export function readDevEnvironment() {
  return readEnvironment(
    environmentSchema.pick({PORT: true}).extend({
      DATABASE_URL: shape.DATABASE_URL.default(
        'postgres://postgres:postgres@localhost:5432/pahiya_dev',
      ),
      MEDIA_STORE_URL: shape.MEDIA_STORE_URL.default(
        new URL('../.media', import.meta.url).href,
      ),
      LOG_LEVEL: shape.LOG_LEVEL.unwrap().default('warn'),
    }),
  );
}
