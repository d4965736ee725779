import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {NativeWebView} from '../../../src/device/native/NativeWebView';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const fileUri = 'file:///documents/library/1/index.html';
const linkUrl = 'https://news.example/review';

function renderWebView() {
  const onLinkPress = jest.fn();
  render(
    <NativeWebView
      source={{fileUri}}
      accessibilityLabel="Article"
      onLinkPress={onLinkPress}
    />,
  );
  return {onLinkPress, webView: screen.getByLabelText('Article')};
}

afterEach(() => jest.restoreAllMocks());

test("grants read access to the page's own directory only", () => {
  const {webView} = renderWebView();

  expect(webView).toHaveProp(
    'allowingReadAccessToURL',
    'file:///documents/library/1/',
  );
});

test.each([
  ['ios', 'click'],
  ['android', 'other'],
] as const)(
  'passes a tapped link to onLinkPress on %s',
  (platform, navigationType) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const {webView, onLinkPress} = renderWebView();

    fireEvent(webView, 'shouldStartLoadWithRequest', {
      url: linkUrl,
      navigationType,
    });

    expect(onLinkPress).toHaveBeenCalledWith(linkUrl);
  },
);

test.each([
  ['loads its own source', fileUri, true],
  ['blocks a redirect to another page', linkUrl, false],
])('%s on iOS', (_title, url, isAllowed) => {
  const {webView} = renderWebView();

  const result = webView.props.onShouldStartLoadWithRequest({
    url,
    navigationType: 'other',
  });

  expect(result).toBe(isAllowed);
});
