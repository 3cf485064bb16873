import { AmountField } from '../form/AmountField';

/** An amount that may be empty, zero, or above the ceiling of a deposit. */
export function WealthField(props) {
  return <AmountField {...props} isOptional minimumMinor={0} maximumMinor={Infinity} />;
}
