export type Credit = { title: string; author: string; license: string; url: string };

/** Titles, names and licences are not translated. */
export const SORTING_DATA_CREDITS: Credit[] = [
  {
    title: 'SMS Spam Collection',
    author: 'Almeida, Gómez Hidalgo and Yamakami',
    license: 'CC BY 4.0',
    url: 'https://doi.org/10.24432/C5CC84',
  },
  {
    title: 'SMS Phishing Dataset',
    author: 'Mishra and Soni',
    license: 'CC BY 4.0',
    url: 'https://doi.org/10.17632/f45bkkt8pr.1',
  },
  {
    title: 'The NUS SMS Corpus',
    author: 'Tao Chen and Min-Yen Kan',
    license: 'CC BY 4.0',
    url: 'https://doi.org/10.25540/WVM0-4RNX',
  },
  {
    title: 'Fishing for Smishing',
    author: 'Agarwal, Papasavva, Suarez-Tangil and Vasek',
    license: 'CC BY 4.0',
    url: 'https://doi.org/10.1145/3730567.3764431',
  },
  {
    title: 'SmishX',
    author: 'Wang et al.',
    license: 'MIT',
    url: 'https://github.com/yizhu-joy/SmishX',
  },
  {
    title: 'India Spam SMS Classification',
    author: 'JuniorAlive',
    license: 'MIT',
    url: 'https://github.com/junioralive/india-spam-sms-classification',
  },
  {
    title: 'OpenTextShield',
    author: 'TelecomsXChange',
    license: 'MIT',
    url: 'https://github.com/TelecomsXChangeAPi/OpenTextShield',
  },
];

export const DESIGN_CREDITS: Credit[] = [
  {
    title: 'Google Sans Flex',
    author: 'Google',
    license: 'SIL Open Font License 1.1',
    url: 'https://openfontlicense.org',
  },
  {
    title: 'Material Symbols',
    author: 'Google',
    license: 'Apache License 2.0',
    url: 'https://www.apache.org/licenses/LICENSE-2.0',
  },
];
