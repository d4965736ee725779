/** `+919876543210` becomes `+91 98765 43210`. Other text is returned unchanged. */
export function formatMobileNumber(phoneNumber: string): string {
  return phoneNumber.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
