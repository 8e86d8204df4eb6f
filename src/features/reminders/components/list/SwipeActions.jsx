import { clsx } from 'clsx';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../../../shared/components/Icon.jsx';
import { Touchable } from '../../../../shared/components/Touchable.jsx';

const ICONS = { delete: Trash, share: Share2, edit: Pencil };
const CONTAINER_STYLE = { overflow: 'visible' };

/** Reveals a button for each `{ name, label }` of `actions` when `children` is swiped left. */
export function SwipeActions({ itemId, actions, onAction, children }) {
  const swipeableRef = useRef(null);

  // The list recycles rows, so one left open would show its buttons for another item.
  useEffect(() => {
    swipeableRef.current.reset();
    // `reset` leaves the open row's tap gesture enabled, which would swallow every press.
    swipeableRef.current.close();
  }, [itemId]);

  function pressAction(name) {
    swipeableRef.current.close();
    onAction(name);
  }

  function renderButtons() {
    return (
      <View aria-hidden className="flex-row gap-1.5 pe-1.5">
        {actions.map(({ name, label }) => (
          <Touchable
            key={name}
            label={label}
            onPress={() => pressAction(name)}
            className={clsx(
              'w-control items-center justify-center rounded-control border border-primary',
              name === 'delete' && 'bg-primary',
            )}
          >
            <Icon glyph={ICONS[name]} color={name === 'delete' ? 'on-primary' : 'primary'} />
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    // The sides are physical, and buttons on the left can be unresponsive under RTL.
    <ReanimatedSwipeable
      ref={swipeableRef}
      renderRightActions={renderButtons}
      overshootRight={false}
      containerStyle={CONTAINER_STYLE}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
