import { OrganFacade } from '../components/organ/facade/OrganFacade';
import { Instrument } from '../components/organ/Instrument';

export function OrganScreen() {
  return (
    <Instrument>
      <OrganFacade />
    </Instrument>
  );
}
