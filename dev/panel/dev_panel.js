import { format } from 'date-fns/format';
import { useStore } from 'zustand';

import BottomSheet from '../../components/overlays/bottom_sheet';
import Button from '../../components/button';
import ListRow from '../../components/list_row';
import ListSection from '../../components/list_section';
import BillingSection from './billing_section';
import PhoneSection from './phone_section';
import { usePeriodicRender } from './use_periodic_render';

const DAYS_PER_MONTH = 31;
const DAYS_PER_TEN_YEARS = 3650;

/** On a development build only billing is a fake, so the rows for the other fakes are left out. */
export default function DevPanel({ simulator, onClose }) {
    usePeriodicRender();
    const { fakes, platform, services } = useStore(simulator.store);
    const isPhoneSimulated = Boolean(fakes.appBlocker);
    const otherPlatform = platform === 'ios' ? 'android' : 'ios';

    function renderCommand(label, iconName, runCommand) {
        function handlePress() {
            onClose();
            runCommand();
        }
        return <ListRow label={label} iconName={iconName} onPress={handlePress} />;
    }

    function skipSetup() {
        fakes.billing.startSubscription();
        simulator.completeSetup();
    }

    return (
        <BottomSheet
            isVisible
            title="Dev panel"
            message={`The phone’s time is ${format(services.clock.getNow(), 'HH:mm, EEEE d MMMM')}.`}
            onClose={onClose}
        >
            {isPhoneSimulated && (
                <ListSection title="Gates">
                    {renderCommand('Skip setup and subscribe', 'check-all', skipSetup)}
                    {renderCommand('Jump to the next gate', 'clock-fast', simulator.jumpToNextGate)}
                    {renderCommand(
                        'Open a sample blocked app',
                        'cellphone-lock',
                        simulator.openSampleApp,
                    )}
                </ListSection>
            )}
            <ListSection title="Data">
                {renderCommand('Add a month of history', 'calendar-month-outline', () =>
                    simulator.loadSampleHistory(DAYS_PER_MONTH),
                )}
                {renderCommand('Add ten years of history', 'bookshelf', () =>
                    simulator.loadSampleHistory(DAYS_PER_TEN_YEARS),
                )}
                {renderCommand('Reset to a fresh install', 'restore', () =>
                    simulator.resetPhone(platform),
                )}
                {isPhoneSimulated &&
                    renderCommand(
                        otherPlatform === 'ios'
                            ? 'Reset as an iPhone'
                            : 'Reset as an Android phone',
                        'swap-horizontal',
                        () => simulator.resetPhone(otherPlatform),
                    )}
            </ListSection>
            {isPhoneSimulated && (
                <PhoneSection fakes={fakes} changeInBackground={simulator.changeInBackground} />
            )}
            <BillingSection
                billing={fakes.billing}
                changeInBackground={simulator.changeInBackground}
            />
            <Button label="Close the panel" variant="secondary" onPress={onClose} />
        </BottomSheet>
    );
}
