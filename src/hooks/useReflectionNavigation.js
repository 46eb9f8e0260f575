import { useNavigation } from '@react-navigation/native';
import { getMoveReflections } from '../game/reflections';
import useServices from './useServices';

/** Returns the functions that open the reflection editor for `journey`. */
export default function useReflectionNavigation(journey) {
  const navigation = useNavigation();
  const { random } = useServices();

  function editReflection({ id, moveId }) {
    navigation.navigate('Reflection', { journeyId: journey.id, reflectionId: id, moveId });
  }

  function addReflection(moveId) {
    editReflection({ id: random.createId(), moveId });
  }

  /** Continues the reflection on `move`, or starts one. Without a move it is on the journey. */
  function reflectOnMove(move) {
    const moveId = move?.id ?? null;
    const reflection = getMoveReflections(journey, moveId).at(-1);
    if (reflection) {
      editReflection(reflection);
    } else {
      addReflection(moveId);
    }
  }

  return { editReflection, addReflection, reflectOnMove };
}
