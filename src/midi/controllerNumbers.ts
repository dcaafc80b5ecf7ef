import { PARAMETERS } from '@/src/settings/parameters';

/** Controllers send bank, LSB, RPN and mode messages ahead of breath, so Learn skips them. */
export function isLearnableController(controller: number): boolean {
  const isBankOrLsb = controller === 0 || (controller >= 32 && controller <= 63);
  const isParameterNumber = controller >= 96 && controller <= 101;
  return !isBankOrLsb && !isParameterNumber && controller <= PARAMETERS.customCC.max;
}

/** Returns undefined unless `text` is a whole number that `customCC` accepts. */
export function parseControllerNumber(text: string): number | undefined {
  const isValid = /^\d+$/.test(text.trim()) && Number(text) <= PARAMETERS.customCC.max;
  return isValid ? Number(text) : undefined;
}
