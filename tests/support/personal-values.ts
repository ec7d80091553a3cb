// Values that occur nowhere else, so that a test can search responses, logs and tables for them.

export const CANDIDATE_VALUES = {
  firstName: 'Zephyrine',
  lastName: 'Quillfeather',
  email: 'zq@example.com',
  phone: '+14165550177',
  postalCode: 'M4K 1N2',
  lat: 43.67671,
  lng: -79.35351,
};

export const LICENSE_NUMBER = 'LIC-998877';
