import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { ACTIVITY_OPTIONS, getOption, SEX_OPTIONS } from '../../components/profile/profileOptions';
import { SectionHeader } from '../../components/SectionHeader';
import { Row } from '../../components/Stack';
import { StatTile } from '../../components/StatTile';
import { calculateAge } from '../../domain/common/dates';
import { formatKg, formatNumber } from '../../domain/common/formatNumber';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectProfile } from '../../store/profile/profileSlice';
import { selectToday } from '../../store/today/todaySlice';

export function ProfileSection() {
  const navigation = useNavigation();
  const profile = useAppSelector(selectProfile);
  const age = calculateAge(profile.birthYear, useAppSelector(selectToday));
  const sex = getOption(SEX_OPTIONS, profile.sex);
  const activity = getOption(ACTIVITY_OPTIONS, profile.activity);
  const editButton = (
    <Button
      compact
      variant="secondary"
      icon="create-outline"
      label="Edit"
      aria-label="Edit profile"
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
  return (
    <>
      <SectionHeader title="Your profile" trailing={editButton} />
      <Row wrap align="stretch">
        <StatTile image={sex.image} value={sex.label} caption="Sex" />
        <StatTile image="birthday-cake" value={`${age} years`} caption="Age" />
        <StatTile
          image="straight-ruler"
          value={`${formatNumber(profile.heightCm, 2)} cm`}
          caption="Height"
        />
        <StatTile image="bullseye" value={formatKg(profile.goalWeightKg)} caption="Goal weight" />
        <StatTile image={activity.image} value={activity.label} caption="Activity" />
        <StatTile image="flexed-biceps" value={`${profile.trainingDays} days`} caption="Training" />
        <StatTile
          image="shopping-cart"
          value={profile.storeName}
          caption={`Prices in ${profile.currency}`}
        />
      </Row>
    </>
  );
}
