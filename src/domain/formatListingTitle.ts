interface TitleParts {
  year: number;
  brandName: string;
  modelName: string;
  variantName?: string | null;
}

/** 2019 Maruti Suzuki Swift VXi */
export function formatListingTitle(listing: TitleParts): string {
  const {year, brandName, modelName, variantName} = listing;
  return [year, brandName, modelName, variantName].filter(Boolean).join(' ');
}
