import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';

/** `-apple-system-body` is 17px by default and follows the iOS text size setting. */
export const ARTICLE_STYLE_SHEET = `
html { font-size: 17px; font: -apple-system-body; -webkit-text-size-adjust: 100%; color-scheme: dark; background: ${colors.background}; }
body { max-width: 720px; margin: 0 auto; padding: ${spacing.sm}px ${spacing.gutter}px ${2 * spacing.gutter}px; font: 0.92rem/1.7 Poppins, sans-serif; color: ${colors.textPrimary}; overflow-wrap: break-word; }
h1, h2, h3, h4, strong, b, th { font-weight: 600; }
h1 { margin: 0.8em 0 0.35em; font-size: 1.35rem; line-height: 1.35; }
h2 { margin: 1.5em 0 0.5em; font-size: 1.1rem; line-height: 1.4; }
h3, h4 { margin: 1.4em 0 0.4em; font-size: 1rem; }
a { color: ${colors.accent}; }
ul, ol { padding-left: 1.3em; }
li { margin: 0.4em 0; }
li::marker { color: ${colors.accent}; }
li > p, th > p, td > p { margin: 0; }
hr { margin: 1.5em 0; border: 0; border-top: 1px solid ${colors.surfaceRaised}; }
blockquote { margin: 1.2em 0; padding-left: ${spacing.md}px; border-left: 3px solid ${colors.accent}; }
img { display: block; width: 100%; aspect-ratio: auto 16 / 10; border-radius: ${radii.card}px; background: ${colors.surfaceRaised}; }
figure { margin: 1.4em 0; }
figcaption, caption, .byline, .note { font-size: 0.75rem; color: ${colors.textSecondary}; }
figcaption { margin-top: ${spacing.sm}px; line-height: 1.5; }
.hero { aspect-ratio: 16 / 10; object-fit: cover; }
.byline { margin: 0; padding-bottom: ${spacing.md}px; border-bottom: 1px solid ${colors.divider}; }
.table { margin: 1.4em 0; overflow-x: auto; border-radius: ${radii.card}px; background: ${colors.surface}; }
table { width: 100%; border-collapse: collapse; font-size: 0.76rem; line-height: 1.45; }
th, td { padding: ${spacing.sm}px 12px; text-align: left; }
th { background: ${colors.surfaceRaised}; }
tr + tr td { border-top: 1px solid ${colors.surfaceRaised}; }
.model { display: flex; align-items: center; gap: ${spacing.sm}px; margin-top: ${spacing.sm}px; padding: ${spacing.sm}px; border-radius: ${radii.card}px; background: ${colors.surface}; color: inherit; line-height: 1.45; text-decoration: none; }
.model:active { opacity: 0.7; }
.model img { flex: none; width: 120px; aspect-ratio: 16 / 10; object-fit: cover; border-radius: ${radii.thumbnail}px; }
.model span { display: block; min-width: 0; }
.model .price { font-size: 0.82rem; font-weight: 600; color: ${colors.accent}; }
`;
