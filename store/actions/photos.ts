import { selectBusiness } from '../selectors/account';
import { changeOrder } from '../steps/orderStatus';
import { selectLive } from '../tables/views';
import { defineAction } from '../writing/defineAction';

/** Takes a photo off the business, its orders and their drafts. Sent documents never change. */
export const forgetPhoto = defineAction((draft, url: string): void => {
  const business = selectBusiness(draft.state);
  if (business.logoUrl === url) draft.update('businesses', business.id, { logoUrl: null });

  for (const { id, referencePhotoUrls: urls } of selectLive(draft.state, 'orders')) {
    if (urls.includes(url))
      changeOrder(draft, id, { referencePhotoUrls: urls.filter(other => other !== url) });
  }
  for (const { id, photoUrl, content } of selectLive(draft.state, 'documents')) {
    if (photoUrl === url && !content) draft.update('documents', id, { photoUrl: null });
  }
});
