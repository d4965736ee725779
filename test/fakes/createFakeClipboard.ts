export function createFakeClipboard() {
  const copiedTexts: string[] = [];
  return {
    copiedTexts,
    copyText: (text: string) => {
      copiedTexts.push(text);
    },
  };
}
