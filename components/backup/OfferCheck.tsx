import type {Choices, Offer} from '../../services/backup-service';
import {Check} from '../generic/Choice';

export interface Choosing {
  choices: Choices;
  onChoose(choices: Choices): void;
}

export const OfferCheck = ({
  label,
  offer,
  choices,
  onChoose,
}: Choosing & {label: string; offer: Offer}) => (
  <Check
    label={label}
    value={offer.isTaken}
    onChange={isTaken =>
      onChoose({
        ...choices,
        offers: new Map(choices.offers).set(offer.key, isTaken),
      })
    }
  />
);
