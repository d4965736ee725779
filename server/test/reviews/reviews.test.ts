import {describe, expect, test} from 'vitest';
import {createModel} from '../factories/catalogue.js';
import {createSignedInUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const text = 'Comfortable on long drives, and easy to park.';

async function postReview(modelId?: string, stars = 4) {
  const author = await createSignedInUser(server);
  modelId ??= (await createModel(server)).id;
  const response = await author.client
    .post(`/models/${modelId}/reviews`)
    .send({stars, text})
    .expect(201);
  return {author, review: response.body};
}

describe('writing', () => {
  test('refuses a guest', async () => {
    const model = await createModel(server);

    await server.guest
      .post(`/models/${model.id}/reviews`)
      .send({stars: 4, text})
      .expect(401);
  });

  test.each([
    ['stars', {stars: 6}],
    ['stars', {stars: 3.5}],
    ['text', {text: `  ${'a'.repeat(19)}  `}],
    ['text', {text: 'a'.repeat(2001)}],
  ])('refuses invalid %s (case %#)', async (fieldName, values) => {
    const [model, user] = await Promise.all([
      createModel(server),
      createSignedInUser(server),
    ]);

    const response = await user.client
      .post(`/models/${model.id}/reviews`)
      .send({stars: 4, text, ...values})
      .expect(422);

    expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
  });

  test('refuses a review of an upcoming model', async () => {
    const model = await createModel(server, {status: 'upcoming'});
    const user = await createSignedInUser(server);

    const response = await user.client
      .post(`/models/${model.id}/reviews`)
      .send({stars: 4, text})
      .expect(409);

    expect(response.body.errorCode).toBe('MODEL_NOT_LAUNCHED');
  });

  test('accepts one of several concurrent reviews by one user', async () => {
    const [model, user] = await Promise.all([
      createModel(server),
      createSignedInUser(server),
    ]);

    const responses = await Promise.all(
      [1, 2, 3].map(stars =>
        user.client.post(`/models/${model.id}/reviews`).send({stars, text}),
      ),
    );

    expect(responses.map(response => response.status).toSorted()).toEqual([
      201, 409, 409,
    ]);
  });

  test("updates the model's average and distribution at once", async () => {
    const {review} = await postReview(undefined, 5);
    await server.guest.get(`/models/${review.modelId}`);
    await postReview(review.modelId, 2);

    const response = await server.guest.get(`/models/${review.modelId}`);

    expect(response.body.reviewSummary).toEqual({
      reviewCount: 2,
      averageStars: 3.5,
      starCounts: [0, 1, 0, 0, 1],
    });
  });
});

describe('reading', () => {
  test('shows the display name and never the phone number', async () => {
    const {author, review} = await postReview();

    const response = await server.guest.get(
      `/models/${review.modelId}/reviews`,
    );

    expect(response.body.items).toMatchObject([
      {displayName: author.displayName, isOwn: false},
    ]);
    expect(response.text).not.toContain(author.phone.slice(3));
  });

  test('pages from the newest', async () => {
    const {review: older} = await postReview();
    server.clock.advanceTime(1_000);
    const {review: newer} = await postReview(older.modelId);
    const path = `/models/${older.modelId}/reviews`;

    const firstPage = await server.guest.get(path).query({limit: 1});
    const secondPage = await server.guest
      .get(path)
      .query({limit: 1, cursor: firstPage.body.nextCursor});

    expect([...firstPage.body.items, ...secondPage.body.items]).toMatchObject([
      {id: newer.id},
      {id: older.id},
    ]);
  });

  test("lists only the caller's reviews under /me", async () => {
    const {author, review} = await postReview();
    await postReview(review.modelId);

    const response = await author.client.get('/me/reviews');

    expect(response.body.items).toMatchObject([{id: review.id, isOwn: true}]);
  });
});

describe('changing', () => {
  test.each(['patch', 'delete'])('refuses %s by a guest', async method => {
    const {review} = await postReview();

    await server.guest[method](`/reviews/${review.id}`)
      .send({stars: 1})
      .expect(401);
  });

  test.each(['patch', 'delete'])('refuses %s by another user', async method => {
    const {review} = await postReview();
    const otherUser = await createSignedInUser(server);

    await otherUser.client[method](`/reviews/${review.id}`)
      .send({stars: 1})
      .expect(403);
  });

  test('edits only the given field', async () => {
    const {author, review} = await postReview();

    const response = await author.client
      .patch(`/reviews/${review.id}`)
      .send({stars: 2});

    expect(response.body).toMatchObject({stars: 2, text});
  });

  test("removes a deleted review from the model's list", async () => {
    const {author, review} = await postReview();

    await author.client.delete(`/reviews/${review.id}`).expect(204);

    const response = await server.guest.get(
      `/models/${review.modelId}/reviews`,
    );
    expect(response.body.items).toEqual([]);
  });
});
