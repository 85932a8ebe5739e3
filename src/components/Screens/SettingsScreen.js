import {Columns} from '../Columns/Columns.js';
import {Screen} from '../Screen/Screen.js';
import {AboutSection} from '../Settings/AboutSection.js';
import {PictureSection} from '../Settings/PictureSection.js';
import {PlaySection} from '../Settings/PlaySection.js';
import {ProSection} from '../Settings/ProSection.js';
import {SoundSection} from '../Settings/SoundSection.js';
import {SyncSection} from '../Settings/SyncSection.js';
import {ThemeSection} from '../Settings/ThemeSection.js';

export const SettingsScreen = () => (
    <Screen title="Settings" isWide>
        <Columns
            start={
                <>
                    <ThemeSection />
                    <PlaySection />
                    <SyncSection />
                    <SoundSection />
                </>
            }
            end={
                <>
                    <PictureSection />
                    <ProSection />
                    <AboutSection />
                </>
            }
        />
    </Screen>
);
