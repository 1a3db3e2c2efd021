import { RatesScreen } from './RatesScreen';
import { SaleCurrencyChangeScreen } from './SaleCurrencyChangeScreen';

export const rateScreens = { Rates: RatesScreen, SaleCurrencyChange: SaleCurrencyChangeScreen };
