import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {isFeatureUnlocked} from '../../lib/pro/limits.js';
import {SIGN_IN_MESSAGE, describeSyncError, describeWaiting} from '../../lib/sync/describeSync.js';
import {formatDateTime} from '../../lib/text/formatTime.js';
import {selectIsPro} from '../../reducers/entitlement.js';
import {selectSettings, updateSettings} from '../../reducers/settings.js';
import {selectIsSyncOn, selectSyncStatus} from '../../reducers/sync.js';
import {Banner} from '../Banner/Banner.js';
import {ListGroup} from '../ListGroup/ListGroup.js';
import {ListRow} from '../ListRow/ListRow.js';
import {ProBadge} from '../ProBadge/ProBadge.js';
import {Section} from '../Section/Section.js';
import {SwitchRow} from '../SwitchRow/SwitchRow.js';

const SYNC_TEXTS = {
    title: 'Cloud sync',
    description: 'Keeps your saves and states the same on all your devices',
    done: 'Last synced',
    notYet: 'Not synced yet',
    failure: 'Sync is paused',
};

// The system decides when a backup runs and does not tell the app, so these never say "synced".
const BACKUP_TEXTS = {
    title: 'Cloud backup',
    description: "Adds your saves to Google's backup, which runs about daily and restores when you install Cartwheel",
    done: 'Prepared for backup',
    notYet: 'Not prepared for backup yet',
    failure: 'Not everything is prepared',
};

export const SyncSection = () => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const texts = useServices().cloud.isBackupOnly ? BACKUP_TEXTS : SYNC_TEXTS;
    const isUnlocked = isFeatureUnlocked('sync', useSelector(selectIsPro));
    const isOn = useSelector(selectIsSyncOn);
    const status = useSelector(selectSyncStatus);
    const {lastSyncAt} = useSelector(selectSettings);

    return (
        <Section title="Cloud">
            <ListGroup>
                {isUnlocked ? (
                    <SwitchRow
                        icon="cloud-sync-outline"
                        title={texts.title}
                        description={texts.description}
                        disabled={!status.hasAccount}
                        value={isOn}
                        onValueChange={(syncEnabled) => dispatch(updateSettings({syncEnabled}))}
                    />
                ) : (
                    <ListRow
                        icon="cloud-sync-outline"
                        title={texts.title}
                        description={texts.description}
                        trailing={<ProBadge />}
                        onPress={() => navigation.navigate('Pro')}
                    />
                )}
                {isUnlocked && !status.hasAccount && <ListRow icon="account-alert-outline" title={SIGN_IN_MESSAGE} />}
                {isOn && (
                    <ListRow
                        icon="clock-check-outline"
                        title={lastSyncAt ? `${texts.done}: ${formatDateTime(lastSyncAt)}` : texts.notYet}
                        description={describeWaiting(status)}
                    />
                )}
            </ListGroup>
            {isOn && status.error && <Banner tone="warning" icon="cloud-alert-outline" title={texts.failure} message={describeSyncError(status.error)} />}
        </Section>
    );
};
