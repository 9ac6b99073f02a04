/** A whole number as people type it, such as "1,500" or in full-width digits. Otherwise NaN. */
export const typedNumber = (typed: string): number => {
  const plain = typed.normalize('NFKC').trim();
  return /^(\d+|\d{1,3}([, ]\d{3})+)$/.test(plain) ? Number(plain.replace(/\D/g, '')) : NaN;
};
