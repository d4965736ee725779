import {listOperations} from '../../dev/stub/createStubApi';
import {startStubApi} from '../support/startStubApi';

/** The console's routes, the public web pages, media files and the bundled city list. */
const OTHER_CLIENT_PATHS =
  /^\/(staff\/|dealer\/|[lma]\/|delete-account|terms|privacy|fonts|\.well-known|media\/|cities)/;

test('serves every operation that the app calls', async () => {
  const api = await startStubApi();
  const unservedIds = [];

  for (const {method, pathTemplate, operationId, status} of listOperations()) {
    if (!OTHER_CLIENT_PATHS.test(pathTemplate)) {
      const response = await fetch(
        api.url + pathTemplate.replace('{id}', 'id'),
        {
          method: method.toUpperCase(),
          headers: {'Content-Type': 'application/json'},
          body: method === 'get' ? undefined : '{}',
        },
      );
      await response.body?.cancel();
      if (response.status !== status) {
        unservedIds.push(operationId);
      }
    }
  }

  expect(unservedIds).toEqual([]);
});
