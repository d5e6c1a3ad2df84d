export function buildBillLines({
  accountNumber = '2041887305',
  amount = 'AED 642.50',
  dueDate = '25/01/2027',
} = {}) {
  return [
    'Palm Coast Power Company',
    'Electricity Bill',
    `Account Number: ${accountNumber}`,
    `Total Amount Due: ${amount}`,
    `Due Date: ${dueDate}`,
  ];
}

export function buildIdFrontLines({ name = 'Maryam Haddad', idNumber = '784-1990-1234567-6' } = {}) {
  return ['United Arab Emirates', 'Resident Identity Card', `ID Number: ${idNumber}`, `Name: ${name}`];
}

export function buildIdLines(expiryDate: string, holder = {}) {
  return [...buildIdFrontLines(holder), `Expiry Date: ${expiryDate}`];
}
