import firstPlaceMedal from '../../assets/artwork/1st-place-medal.webp';
import alarmClock from '../../assets/artwork/alarm-clock.webp';
import balanceScale from '../../assets/artwork/balance-scale.webp';
import barChart from '../../assets/artwork/bar-chart.webp';
import basket from '../../assets/artwork/basket.webp';
import bell from '../../assets/artwork/bell.webp';
import bullseye from '../../assets/artwork/bullseye.webp';
import calendar from '../../assets/artwork/calendar.webp';
import chartDecreasing from '../../assets/artwork/chart-decreasing.webp';
import chartIncreasing from '../../assets/artwork/chart-increasing.webp';
import checkMarkButton from '../../assets/artwork/check-mark-button.webp';
import chequeredFlag from '../../assets/artwork/chequered-flag.webp';
import clipboard from '../../assets/artwork/clipboard.webp';
import compass from '../../assets/artwork/compass.webp';
import convenienceStore from '../../assets/artwork/convenience-store.webp';
import cook from '../../assets/artwork/cook.webp';
import counterclockwiseArrowsButton from '../../assets/artwork/counterclockwise-arrows-button.webp';
import crescentMoon from '../../assets/artwork/crescent-moon.webp';
import droplet from '../../assets/artwork/droplet.webp';
import fire from '../../assets/artwork/fire.webp';
import flexedBiceps from '../../assets/artwork/flexed-biceps.webp';
import gear from '../../assets/artwork/gear.webp';
import highVoltage from '../../assets/artwork/high-voltage.webp';
import inboxTray from '../../assets/artwork/inbox-tray.webp';
import leg from '../../assets/artwork/leg.webp';
import lightBulb from '../../assets/artwork/light-bulb.webp';
import locked from '../../assets/artwork/locked.webp';
import magnifyingGlassTiltedLeft from '../../assets/artwork/magnifying-glass-tilted-left.webp';
import manLiftingWeights from '../../assets/artwork/man-lifting-weights.webp';
import memo from '../../assets/artwork/memo.webp';
import moneyBag from '../../assets/artwork/money-bag.webp';
import mountain from '../../assets/artwork/mountain.webp';
import outboxTray from '../../assets/artwork/outbox-tray.webp';
import partyPopper from '../../assets/artwork/party-popper.webp';
import personBiking from '../../assets/artwork/person-biking.webp';
import personInLotusPosition from '../../assets/artwork/person-in-lotus-position.webp';
import personLiftingWeights from '../../assets/artwork/person-lifting-weights.webp';
import personRunning from '../../assets/artwork/person-running.webp';
import personWalking from '../../assets/artwork/person-walking.webp';
import receipt from '../../assets/artwork/receipt.webp';
import redHeart from '../../assets/artwork/red-heart.webp';
import robot from '../../assets/artwork/robot.webp';
import rocket from '../../assets/artwork/rocket.webp';
import runningShoe from '../../assets/artwork/running-shoe.webp';
import seedling from '../../assets/artwork/seedling.webp';
import shield from '../../assets/artwork/shield.webp';
import shoppingBags from '../../assets/artwork/shopping-bags.webp';
import shoppingCart from '../../assets/artwork/shopping-cart.webp';
import snowflake from '../../assets/artwork/snowflake.webp';
import sparkles from '../../assets/artwork/sparkles.webp';
import speechBalloon from '../../assets/artwork/speech-balloon.webp';
import spiralCalendar from '../../assets/artwork/spiral-calendar.webp';
import sportsMedal from '../../assets/artwork/sports-medal.webp';
import star from '../../assets/artwork/star.webp';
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
  '1st-place-medal': firstPlaceMedal,
  'alarm-clock': alarmClock,
  'balance-scale': balanceScale,
  'bar-chart': barChart,
  basket,
  bell,
  bullseye,
  calendar,
  'chart-decreasing': chartDecreasing,
  'chart-increasing': chartIncreasing,
  'check-mark-button': checkMarkButton,
  'chequered-flag': chequeredFlag,
  clipboard,
  compass,
  'convenience-store': convenienceStore,
  cook,
  'counterclockwise-arrows-button': counterclockwiseArrowsButton,
  'crescent-moon': crescentMoon,
  droplet,
  fire,
  'flexed-biceps': flexedBiceps,
  gear,
  'high-voltage': highVoltage,
  'inbox-tray': inboxTray,
  leg,
  'light-bulb': lightBulb,
  locked,
  'magnifying-glass-tilted-left': magnifyingGlassTiltedLeft,
  'man-lifting-weights': manLiftingWeights,
  memo,
  'money-bag': moneyBag,
  mountain,
  'outbox-tray': outboxTray,
  'party-popper': partyPopper,
  'person-biking': personBiking,
  'person-in-lotus-position': personInLotusPosition,
  'person-lifting-weights': personLiftingWeights,
  'person-running': personRunning,
  'person-walking': personWalking,
  receipt,
  'red-heart': redHeart,
  robot,
  rocket,
  'running-shoe': runningShoe,
  seedling,
  shield,
  'shopping-bags': shoppingBags,
  'shopping-cart': shoppingCart,
  snowflake,
  sparkles,
  'speech-balloon': speechBalloon,
  'spiral-calendar': spiralCalendar,
  'sports-medal': sportsMedal,
  star,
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
