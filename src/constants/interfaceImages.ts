import balanceScale from '../../assets/artwork/balance-scale.webp';
import basket from '../../assets/artwork/basket.webp';
import bullseye from '../../assets/artwork/bullseye.webp';
import calendar from '../../assets/artwork/calendar.webp';
import clipboard from '../../assets/artwork/clipboard.webp';
import cook from '../../assets/artwork/cook.webp';
import crescentMoon from '../../assets/artwork/crescent-moon.webp';
import droplet from '../../assets/artwork/droplet.webp';
import fire from '../../assets/artwork/fire.webp';
import flexedBiceps from '../../assets/artwork/flexed-biceps.webp';
import inboxTray from '../../assets/artwork/inbox-tray.webp';
import locked from '../../assets/artwork/locked.webp';
import magnifyingGlassTiltedLeft from '../../assets/artwork/magnifying-glass-tilted-left.webp';
import manLiftingWeights from '../../assets/artwork/man-lifting-weights.webp';
import memo from '../../assets/artwork/memo.webp';
import outboxTray from '../../assets/artwork/outbox-tray.webp';
import partyPopper from '../../assets/artwork/party-popper.webp';
import personInLotusPosition from '../../assets/artwork/person-in-lotus-position.webp';
import personLiftingWeights from '../../assets/artwork/person-lifting-weights.webp';
import personRunning from '../../assets/artwork/person-running.webp';
import personWalking from '../../assets/artwork/person-walking.webp';
import redHeart from '../../assets/artwork/red-heart.webp';
import robot from '../../assets/artwork/robot.webp';
import rocket from '../../assets/artwork/rocket.webp';
import runningShoe from '../../assets/artwork/running-shoe.webp';
import seedling from '../../assets/artwork/seedling.webp';
import shoppingBags from '../../assets/artwork/shopping-bags.webp';
import shoppingCart from '../../assets/artwork/shopping-cart.webp';
import sparkles from '../../assets/artwork/sparkles.webp';
import speechBalloon from '../../assets/artwork/speech-balloon.webp';
import spiralCalendar from '../../assets/artwork/spiral-calendar.webp';
import sportsMedal from '../../assets/artwork/sports-medal.webp';
import stopwatch from '../../assets/artwork/stopwatch.webp';
import straightRuler from '../../assets/artwork/straight-ruler.webp';
import sun from '../../assets/artwork/sun.webp';
import tearOffCalendar from '../../assets/artwork/tear-off-calendar.webp';
import timerClock from '../../assets/artwork/timer-clock.webp';
import triangularFlag from '../../assets/artwork/triangular-flag.webp';
import trophy from '../../assets/artwork/trophy.webp';
import warning from '../../assets/artwork/warning.webp';
import wastebasket from '../../assets/artwork/wastebasket.webp';
import womanLiftingWeights from '../../assets/artwork/woman-lifting-weights.webp';
import worldMap from '../../assets/artwork/world-map.webp';
import zzz from '../../assets/artwork/zzz.webp';

export const INTERFACE_IMAGES = {
  'balance-scale': balanceScale,
  basket,
  bullseye,
  calendar,
  clipboard,
  cook,
  'crescent-moon': crescentMoon,
  droplet,
  fire,
  'flexed-biceps': flexedBiceps,
  'inbox-tray': inboxTray,
  locked,
  'magnifying-glass-tilted-left': magnifyingGlassTiltedLeft,
  'man-lifting-weights': manLiftingWeights,
  memo,
  'outbox-tray': outboxTray,
  'party-popper': partyPopper,
  'person-in-lotus-position': personInLotusPosition,
  'person-lifting-weights': personLiftingWeights,
  'person-running': personRunning,
  'person-walking': personWalking,
  'red-heart': redHeart,
  robot,
  rocket,
  'running-shoe': runningShoe,
  seedling,
  'shopping-bags': shoppingBags,
  'shopping-cart': shoppingCart,
  sparkles,
  'speech-balloon': speechBalloon,
  'spiral-calendar': spiralCalendar,
  'sports-medal': sportsMedal,
  stopwatch,
  'straight-ruler': straightRuler,
  sun,
  'tear-off-calendar': tearOffCalendar,
  'timer-clock': timerClock,
  'triangular-flag': triangularFlag,
  trophy,
  warning,
  wastebasket,
  'woman-lifting-weights': womanLiftingWeights,
  'world-map': worldMap,
  zzz,
};
