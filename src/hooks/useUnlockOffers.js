import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { purchaseProduct, restorePurchases } from '../redux/thunks/purchaseThunks';
import useAsyncAction from './useAsyncAction';
import useServices from './useServices';

/** The state of the Unlock sheet. `result` names the outcome of the last store operation. */
export default function useUnlockOffers() {
  const dispatch = useDispatch();
  const { billing } = useServices();
  const [products, setProducts] = useState(null);
  const [result, setResult] = useState(null);
  const [activeProductId, setActiveProductId] = useState(null);
  const isLoadingPrices = products === null;

  useEffect(() => {
    if (isLoadingPrices) {
      billing.listProducts().then(setProducts, () => {
        setProducts([]);
        setResult('store_error');
      });
    }
  }, [billing, isLoadingPrices]);

  const [runOperation, isBusy] = useAsyncAction(
    async (thunk, productId) => {
      setResult(null);
      setActiveProductId(productId);
      setResult(await dispatch(thunk));
    },
    () => setResult('store_error'),
  );

  function reloadPrices() {
    setResult(null);
    setProducts(null);
  }

  return {
    result,
    isBusy,
    isLoadingPrices,
    hasNoPrices: products?.length === 0,
    purchasingProductId: isBusy ? activeProductId : null,
    isRestoring: isBusy && activeProductId === null,
    getPrice: (productId) => products?.find((product) => product.productId === productId)?.price,
    startPurchase: (productId) => runOperation(purchaseProduct(productId), productId),
    startRestore: () => runOperation(restorePurchases(), null),
    reloadPrices,
  };
}
