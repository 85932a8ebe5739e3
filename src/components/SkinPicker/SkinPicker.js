import {SKINS} from '../../lib/controls/skins.js';
import {isSkinUnlocked} from '../../lib/pro/limits.js';
import {Grid} from '../Grid/Grid.js';
import {PreviewOption} from '../PreviewOption/PreviewOption.js';
import {Section} from '../Section/Section.js';
import {SkinThumbnail} from './SkinThumbnail.js';

export const SkinPicker = ({profile, isPro, onChange, onLockedPress}) => (
    <Section title="Skin">
        <Grid role="radiogroup" aria-label="Skin" columnCount={4} largeTextColumnCount={3}>
            {SKINS.map((skin) => {
                const isLocked = !isSkinUnlocked(skin.id, isPro);

                return (
                    <PreviewOption
                        key={skin.id}
                        name={skin.name}
                        isSelected={skin.id === profile.skinId}
                        isLocked={isLocked}
                        onPress={isLocked ? onLockedPress : () => onChange({skinId: skin.id})}>
                        <SkinThumbnail skin={skin} />
                    </PreviewOption>
                );
            })}
        </Grid>
    </Section>
);
