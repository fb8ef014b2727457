export const SAMPLE_CONTACTS = {
  mum: { name: 'Mum', address: '+919000010001' },
  dad: { name: 'Dad', address: '+919000010002' },
  ananya: { name: 'Ananya Rao', address: '+919000010003' },
  rohan: { name: 'Rohan Mehta', address: '+919000010004' },
  priya: { name: 'प्रिया शर्मा', address: '+919000010005' },
  kabir: { name: 'Kabir Singh', address: '+919000010006' },
  meera: { name: 'Meera Nair', address: '+919000010007' },
  karthik: { name: 'Karthik Subramanian', address: '+919000010008' },
  farah: { name: 'Farah Siddiqui', address: '+919000010009' },
  vikram: { name: 'Vikram Joshi', address: '+919000010010', label: 'Work' },
  daniel: { name: 'Daniel Ortiz', address: '+14155550132' },
  sofia: { name: 'Sofia Lind', address: '+12065550118' },
  emma: { name: 'Emma Walsh', address: '+16175550164', label: 'Work' },
  james: { name: 'James Okafor', address: '+13125550109' },
};

/** The members of the sample group, without the user. */
export const GROUP_ADDRESSES = [
  SAMPLE_CONTACTS.kabir.address,
  SAMPLE_CONTACTS.meera.address,
  SAMPLE_CONTACTS.rohan.address,
];
