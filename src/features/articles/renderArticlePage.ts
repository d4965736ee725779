import type {TFunction} from 'i18next';
import type {Schemas} from '../../api/apiTypes';
import {createFormatters} from '../../localization/createFormatters';
import {ARTICLE_STYLE_SHEET} from './articleStyleSheet';

export const MODEL_LINK_PREFIX = 'pahiya://m/';

interface ArticlePageOptions {
  t: TFunction;
  fontFaceRules: string;
  /** Maps a media URL to the source of its card-size copy. */
  getThumbnailSource: (mediaUrl: string) => string;
}

/** Returns a complete HTML document whose image sources are all relative. */
export function renderArticlePage(
  article: Schemas['ArticleDetail'],
  {t, fontFaceRules, getThumbnailSource}: ArticlePageOptions,
): string {
  const {title, heroUrl, bodyHtml, relatedModels} = article;
  // The date is absolute, because a saved page is read later.
  const byline = t('news.byline', {
    time: createFormatters(t).formatDate(article.publishedAt),
    minutes: article.readingMinutes,
  });
  const modelLinks = relatedModels.map(model =>
    renderModelLink(model, t, getThumbnailSource),
  );
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${fontFaceRules}${ARTICLE_STYLE_SHEET}</style>
</head>
<body>
<img class="hero" src="${escapeHtml(heroUrl.slice(1))}" alt="">
<h1>${escapeHtml(title)}</h1>
<p class="byline">${escapeHtml(byline)}</p>
${wrapTables(bodyHtml)}
${modelLinks.length > 0 ? `<h2>${escapeHtml(t('news.relatedModels'))}</h2>` : ''}
${modelLinks.join('\n')}
<p class="note">${escapeHtml(t('common.disclaimer'))}</p>
</body>
</html>`;
}

function renderModelLink(
  model: Schemas['ModelSummary'],
  t: TFunction,
  getThumbnailSource: (mediaUrl: string) => string,
): string {
  const {id, brandName, name, coverUrl, priceMin, priceMax} = model;
  const price =
    priceMin !== null && priceMax !== null
      ? createFormatters(t).formatRupeeRange(priceMin, priceMax)
      : t('model.priceUnannounced');
  return `<a class="model" href="${escapeHtml(MODEL_LINK_PREFIX + id)}">
${coverUrl ? `<img src="${escapeHtml(getThumbnailSource(coverUrl))}" alt="">` : ''}
<span>
<span class="note">${escapeHtml(brandName)}</span>
<strong>${escapeHtml(name)}</strong>
<span class="price">${escapeHtml(price)}</span>
</span>
</a>`;
}

/** A wide table scrolls in its wrapper. Sanitized table tags have no attributes. */
function wrapTables(bodyHtml: string): string {
  return bodyHtml
    .replace(/<table>/g, '<div class="table"><table>')
    .replace(/<\/table>/g, '</table></div>');
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}
