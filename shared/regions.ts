import { COUNTRIES, type Country, type Language } from '@/shared/enums';
import { normalizeSearchText } from '@/shared/rules/search-text';

/** A province, state or territory. No code occurs in both countries. */
type Region = { code: string } & Record<Language, string>;

export const REGIONS: Record<Country, Region[]> = {
  CA: [
    { code: 'AB', en: 'Alberta', fr: 'Alberta' },
    { code: 'BC', en: 'British Columbia', fr: 'Colombie-Britannique' },
    { code: 'MB', en: 'Manitoba', fr: 'Manitoba' },
    { code: 'NB', en: 'New Brunswick', fr: 'Nouveau-Brunswick' },
    { code: 'NL', en: 'Newfoundland and Labrador', fr: 'Terre-Neuve-et-Labrador' },
    { code: 'NT', en: 'Northwest Territories', fr: 'Territoires du Nord-Ouest' },
    { code: 'NS', en: 'Nova Scotia', fr: 'Nouvelle-Écosse' },
    { code: 'NU', en: 'Nunavut', fr: 'Nunavut' },
    { code: 'ON', en: 'Ontario', fr: 'Ontario' },
    { code: 'PE', en: 'Prince Edward Island', fr: 'Île-du-Prince-Édouard' },
    { code: 'QC', en: 'Quebec', fr: 'Québec' },
    { code: 'SK', en: 'Saskatchewan', fr: 'Saskatchewan' },
    { code: 'YT', en: 'Yukon', fr: 'Yukon' },
  ],
  US: [
    { code: 'AL', en: 'Alabama', fr: 'Alabama' },
    { code: 'AK', en: 'Alaska', fr: 'Alaska' },
    { code: 'AS', en: 'American Samoa', fr: 'Samoa américaines' },
    { code: 'AZ', en: 'Arizona', fr: 'Arizona' },
    { code: 'AR', en: 'Arkansas', fr: 'Arkansas' },
    { code: 'CA', en: 'California', fr: 'Californie' },
    { code: 'CO', en: 'Colorado', fr: 'Colorado' },
    { code: 'CT', en: 'Connecticut', fr: 'Connecticut' },
    { code: 'DE', en: 'Delaware', fr: 'Delaware' },
    { code: 'DC', en: 'District of Columbia', fr: 'District de Columbia' },
    { code: 'FL', en: 'Florida', fr: 'Floride' },
    { code: 'GA', en: 'Georgia', fr: 'Géorgie' },
    { code: 'GU', en: 'Guam', fr: 'Guam' },
    { code: 'HI', en: 'Hawaii', fr: 'Hawaï' },
    { code: 'ID', en: 'Idaho', fr: 'Idaho' },
    { code: 'IL', en: 'Illinois', fr: 'Illinois' },
    { code: 'IN', en: 'Indiana', fr: 'Indiana' },
    { code: 'IA', en: 'Iowa', fr: 'Iowa' },
    { code: 'KS', en: 'Kansas', fr: 'Kansas' },
    { code: 'KY', en: 'Kentucky', fr: 'Kentucky' },
    { code: 'LA', en: 'Louisiana', fr: 'Louisiane' },
    { code: 'ME', en: 'Maine', fr: 'Maine' },
    { code: 'MD', en: 'Maryland', fr: 'Maryland' },
    { code: 'MA', en: 'Massachusetts', fr: 'Massachusetts' },
    { code: 'MI', en: 'Michigan', fr: 'Michigan' },
    { code: 'MN', en: 'Minnesota', fr: 'Minnesota' },
    { code: 'MS', en: 'Mississippi', fr: 'Mississippi' },
    { code: 'MO', en: 'Missouri', fr: 'Missouri' },
    { code: 'MT', en: 'Montana', fr: 'Montana' },
    { code: 'NE', en: 'Nebraska', fr: 'Nebraska' },
    { code: 'NV', en: 'Nevada', fr: 'Nevada' },
    { code: 'NH', en: 'New Hampshire', fr: 'New Hampshire' },
    { code: 'NJ', en: 'New Jersey', fr: 'New Jersey' },
    { code: 'NM', en: 'New Mexico', fr: 'Nouveau-Mexique' },
    { code: 'NY', en: 'New York', fr: 'New York' },
    { code: 'NC', en: 'North Carolina', fr: 'Caroline du Nord' },
    { code: 'ND', en: 'North Dakota', fr: 'Dakota du Nord' },
    { code: 'MP', en: 'Northern Mariana Islands', fr: 'Îles Mariannes du Nord' },
    { code: 'OH', en: 'Ohio', fr: 'Ohio' },
    { code: 'OK', en: 'Oklahoma', fr: 'Oklahoma' },
    { code: 'OR', en: 'Oregon', fr: 'Oregon' },
    { code: 'PA', en: 'Pennsylvania', fr: 'Pennsylvanie' },
    { code: 'PR', en: 'Puerto Rico', fr: 'Porto Rico' },
    { code: 'RI', en: 'Rhode Island', fr: 'Rhode Island' },
    { code: 'SC', en: 'South Carolina', fr: 'Caroline du Sud' },
    { code: 'SD', en: 'South Dakota', fr: 'Dakota du Sud' },
    { code: 'TN', en: 'Tennessee', fr: 'Tennessee' },
    { code: 'TX', en: 'Texas', fr: 'Texas' },
    { code: 'VI', en: 'U.S. Virgin Islands', fr: 'Îles Vierges américaines' },
    { code: 'UT', en: 'Utah', fr: 'Utah' },
    { code: 'VT', en: 'Vermont', fr: 'Vermont' },
    { code: 'VA', en: 'Virginia', fr: 'Virginie' },
    { code: 'WA', en: 'Washington', fr: 'Washington' },
    { code: 'WV', en: 'West Virginia', fr: 'Virginie-Occidentale' },
    { code: 'WI', en: 'Wisconsin', fr: 'Wisconsin' },
    { code: 'WY', en: 'Wyoming', fr: 'Wyoming' },
  ],
};

const ALL_REGIONS = COUNTRIES.flatMap((country) => REGIONS[country]);

export function isRegionCode(code: string): boolean {
  return ALL_REGIONS.some((region) => region.code === code);
}

export function getRegionName(code: string, language: Language): string {
  return ALL_REGIONS.find((region) => region.code === code)?.[language] ?? code;
}

export function getRegionNamesByCode(language: Language): Record<string, string> {
  return Object.fromEntries(ALL_REGIONS.map((region) => [region.code, region[language]]));
}

/** The options of a region picker, in the alphabetical order of `language`. */
export function listRegionOptions(
  country: Country,
  language: Language,
): { value: string; label: string }[] {
  return REGIONS[country]
    .map((region) => ({ value: region.code, label: region[language] }))
    .sort((first, second) =>
      normalizeSearchText(first.label) < normalizeSearchText(second.label) ? -1 : 1,
    );
}
