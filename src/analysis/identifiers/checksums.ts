/** Every function here takes strings of ASCII digits. */

function sumWeightedDigits(digits: string, getWeight: (index: number) => number): number {
  return [...digits].reduce((sum, digit, index) => sum + Number(digit) * getWeight(index), 0);
}

export function passesLuhnCheck(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const product = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return total + (product > 9 ? product - 9 : product);
  }, 0);
  return sum % 10 === 0;
}

const KUWAITI_WEIGHTS = [2, 1, 6, 3, 7, 9, 10, 5, 8, 4, 2];

export function passesKuwaitiCivilNumberCheck(digits: string): boolean {
  const sum = sumWeightedDigits(digits.slice(0, -1), (index) => KUWAITI_WEIGHTS[index] ?? 0);
  return 11 - (sum % 11) === Number(digits.at(-1));
}

export function passesIranianNationalNumberCheck(digits: string): boolean {
  if (new Set(digits).size === 1) return false;
  const remainder = sumWeightedDigits(digits.slice(0, -1), (index) => 10 - index) % 11;
  return (remainder < 2 ? remainder : 11 - remainder) === Number(digits.at(-1));
}

/** Checks the last digit of an Iranian bill ID. The weights 2 to 7 repeat from the right. */
export function passesIranianBillCheck(digits: string): boolean {
  const payload = digits.slice(0, -1);
  const remainder = sumWeightedDigits(payload, (index) => 2 + ((payload.length - 1 - index) % 6)) % 11;
  return (remainder < 2 ? 0 : 11 - remainder) === Number(digits.at(-1));
}

/** Checks both check digits of `paymentId`. The second also covers `billId`. */
export function passesIranianPaymentCheck(paymentId: string, billId: string): boolean {
  const unpaddedPaymentId = paymentId.replace(/^0+/, '');
  return passesIranianBillCheck(paymentId.slice(0, -1)) && passesIranianBillCheck(billId + unpaddedPaymentId);
}
