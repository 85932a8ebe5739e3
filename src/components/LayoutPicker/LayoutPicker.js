import {CUSTOM_LAYOUT_ID, LAYOUT_OPTIONS, ONE_HANDED_LAYOUT_ID} from '../../lib/controls/layoutPresets.js';
import {isLayoutUnlocked} from '../../lib/pro/limits.js';
import {Button} from '../Button/Button.js';
import {ChoiceChips} from '../ChoiceChips/ChoiceChips.js';
import {Grid} from '../Grid/Grid.js';
import {PreviewOption} from '../PreviewOption/PreviewOption.js';
import {Section} from '../Section/Section.js';
import {LayoutDiagram} from './LayoutDiagram.js';

const HAND_OPTIONS = [
    {value: 'left', label: 'Left hand'},
    {value: 'right', label: 'Right hand'},
];

export const LayoutPicker = ({profile, system, isPro, onChange, onLockedPress, onEditPress}) => (
    <Section title="Layout" footnote={LAYOUT_OPTIONS.find(({id}) => id === profile.layout).description}>
        <Grid role="radiogroup" aria-label="Layout" columnCount={3}>
            {LAYOUT_OPTIONS.map(({id, name}) => {
                const isLocked = !isLayoutUnlocked(id, isPro);

                return (
                    <PreviewOption
                        key={id}
                        name={name}
                        isSelected={id === profile.layout}
                        isLocked={isLocked}
                        onPress={isLocked ? onLockedPress : () => onChange({layout: id})}>
                        <LayoutDiagram layoutId={id} system={system} />
                    </PreviewOption>
                );
            })}
        </Grid>
        {profile.layout === ONE_HANDED_LAYOUT_ID && (
            <ChoiceChips label="Hand" options={HAND_OPTIONS} value={profile.handedness} onChange={(handedness) => onChange({handedness})} />
        )}
        {profile.layout === CUSTOM_LAYOUT_ID && <Button variant="secondary" icon="cursor-move" label="Arrange buttons" onPress={onEditPress} />}
    </Section>
);
