import { MissingCostOrdersScreen } from './MissingCostOrdersScreen';
import { PeriodOrdersScreen } from './PeriodOrdersScreen';
import { RankingEntryScreen } from './ranking/RankingEntryScreen';
import { RankingScreen } from './ranking/RankingScreen';

export const statisticsScreens = {
  Ranking: RankingScreen,
  RankingEntry: RankingEntryScreen,
  PeriodOrders: PeriodOrdersScreen,
  MissingCostOrders: MissingCostOrdersScreen,
};
