import { ProductDetailScreen } from './detail/ProductDetailScreen';
import { ProductEditorScreen } from './editor/ProductEditorScreen';

export const productScreens = {
  ProductDetail: ProductDetailScreen,
  ProductEditor: ProductEditorScreen,
};
