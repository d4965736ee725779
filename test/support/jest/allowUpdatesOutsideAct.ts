// Real responses update the app at any time, also while a test awaits its own
// request, so React's check that updates happen inside act() cannot hold here.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
