import { ApplyPriceScreen } from './ApplyPriceScreen';
import { CalculatorScreen } from './CalculatorScreen';

export const calculatorScreens = { Calculator: CalculatorScreen, ApplyPrice: ApplyPriceScreen };
