import amphora from '../../assets/artwork/amphora.webp';
import avocado from '../../assets/artwork/avocado.webp';
import bacon from '../../assets/artwork/bacon.webp';
import bagel from '../../assets/artwork/bagel.webp';
import baguetteBread from '../../assets/artwork/baguette-bread.webp';
import banana from '../../assets/artwork/banana.webp';
import beans from '../../assets/artwork/beans.webp';
import bellPepper from '../../assets/artwork/bell-pepper.webp';
import bentoBox from '../../assets/artwork/bento-box.webp';
import beverageBox from '../../assets/artwork/beverage-box.webp';
import birthdayCake from '../../assets/artwork/birthday-cake.webp';
import blueberries from '../../assets/artwork/blueberries.webp';
import bowlWithSpoon from '../../assets/artwork/bowl-with-spoon.webp';
import bread from '../../assets/artwork/bread.webp';
import broccoli from '../../assets/artwork/broccoli.webp';
import bubbleTea from '../../assets/artwork/bubble-tea.webp';
import burrito from '../../assets/artwork/burrito.webp';
import butter from '../../assets/artwork/butter.webp';
import cannedFood from '../../assets/artwork/canned-food.webp';
import carrot from '../../assets/artwork/carrot.webp';
import cheeseWedge from '../../assets/artwork/cheese-wedge.webp';
import cherries from '../../assets/artwork/cherries.webp';
import chestnut from '../../assets/artwork/chestnut.webp';
import chocolateBar from '../../assets/artwork/chocolate-bar.webp';
import chopsticks from '../../assets/artwork/chopsticks.webp';
import coconut from '../../assets/artwork/coconut.webp';
import cookedRice from '../../assets/artwork/cooked-rice.webp';
import cookie from '../../assets/artwork/cookie.webp';
import cooking from '../../assets/artwork/cooking.webp';
import croissant from '../../assets/artwork/croissant.webp';
import cucumber from '../../assets/artwork/cucumber.webp';
import cupWithStraw from '../../assets/artwork/cup-with-straw.webp';
import cupcake from '../../assets/artwork/cupcake.webp';
import curryRice from '../../assets/artwork/curry-rice.webp';
import custard from '../../assets/artwork/custard.webp';
import cutOfMeat from '../../assets/artwork/cut-of-meat.webp';
import dumpling from '../../assets/artwork/dumpling.webp';
import earOfCorn from '../../assets/artwork/ear-of-corn.webp';
import egg from '../../assets/artwork/egg.webp';
import eggplant from '../../assets/artwork/eggplant.webp';
import falafel from '../../assets/artwork/falafel.webp';
import fish from '../../assets/artwork/fish.webp';
import flatbread from '../../assets/artwork/flatbread.webp';
import forkAndKnifeWithPlate from '../../assets/artwork/fork-and-knife-with-plate.webp';
import frenchFries from '../../assets/artwork/french-fries.webp';
import friedShrimp from '../../assets/artwork/fried-shrimp.webp';
import garlic from '../../assets/artwork/garlic.webp';
import gingerRoot from '../../assets/artwork/ginger-root.webp';
import glassOfMilk from '../../assets/artwork/glass-of-milk.webp';
import grapes from '../../assets/artwork/grapes.webp';
import greenApple from '../../assets/artwork/green-apple.webp';
import greenSalad from '../../assets/artwork/green-salad.webp';
import hamburger from '../../assets/artwork/hamburger.webp';
import herb from '../../assets/artwork/herb.webp';
import honeyPot from '../../assets/artwork/honey-pot.webp';
import hotBeverage from '../../assets/artwork/hot-beverage.webp';
import hotDog from '../../assets/artwork/hot-dog.webp';
import hotPepper from '../../assets/artwork/hot-pepper.webp';
import ice from '../../assets/artwork/ice.webp';
import iceCream from '../../assets/artwork/ice-cream.webp';
import jar from '../../assets/artwork/jar.webp';
import kitchenKnife from '../../assets/artwork/kitchen-knife.webp';
import kiwiFruit from '../../assets/artwork/kiwi-fruit.webp';
import leafyGreen from '../../assets/artwork/leafy-green.webp';
import lemon from '../../assets/artwork/lemon.webp';
import mango from '../../assets/artwork/mango.webp';
import meatOnBone from '../../assets/artwork/meat-on-bone.webp';
import melon from '../../assets/artwork/melon.webp';
import mushroom from '../../assets/artwork/mushroom.webp';
import oden from '../../assets/artwork/oden.webp';
import olive from '../../assets/artwork/olive.webp';
import onion from '../../assets/artwork/onion.webp';
import oyster from '../../assets/artwork/oyster.webp';
import pancakes from '../../assets/artwork/pancakes.webp';
import peaPod from '../../assets/artwork/pea-pod.webp';
import peach from '../../assets/artwork/peach.webp';
import peanuts from '../../assets/artwork/peanuts.webp';
import pear from '../../assets/artwork/pear.webp';
import pie from '../../assets/artwork/pie.webp';
import pineapple from '../../assets/artwork/pineapple.webp';
import pizza from '../../assets/artwork/pizza.webp';
import popcorn from '../../assets/artwork/popcorn.webp';
import potOfFood from '../../assets/artwork/pot-of-food.webp';
import potato from '../../assets/artwork/potato.webp';
import poultryLeg from '../../assets/artwork/poultry-leg.webp';
import pouringLiquid from '../../assets/artwork/pouring-liquid.webp';
import pretzel from '../../assets/artwork/pretzel.webp';
import redApple from '../../assets/artwork/red-apple.webp';
import riceBall from '../../assets/artwork/rice-ball.webp';
import riceCracker from '../../assets/artwork/rice-cracker.webp';
import roastedSweetPotato from '../../assets/artwork/roasted-sweet-potato.webp';
import sake from '../../assets/artwork/sake.webp';
import salt from '../../assets/artwork/salt.webp';
import sandwich from '../../assets/artwork/sandwich.webp';
import shallowPanOfFood from '../../assets/artwork/shallow-pan-of-food.webp';
import sheafOfRice from '../../assets/artwork/sheaf-of-rice.webp';
import shortcake from '../../assets/artwork/shortcake.webp';
import shrimp from '../../assets/artwork/shrimp.webp';
import softIceCream from '../../assets/artwork/soft-ice-cream.webp';
import spaghetti from '../../assets/artwork/spaghetti.webp';
import steamingBowl from '../../assets/artwork/steaming-bowl.webp';
import strawberry from '../../assets/artwork/strawberry.webp';
import stuffedFlatbread from '../../assets/artwork/stuffed-flatbread.webp';
import sushi from '../../assets/artwork/sushi.webp';
import taco from '../../assets/artwork/taco.webp';
import tangerine from '../../assets/artwork/tangerine.webp';
import tomato from '../../assets/artwork/tomato.webp';
import tropicalDrink from '../../assets/artwork/tropical-drink.webp';
import waffle from '../../assets/artwork/waffle.webp';
import watermelon from '../../assets/artwork/watermelon.webp';

export const FOOD_IMAGES = {
  amphora,
  avocado,
  bacon,
  bagel,
  'baguette-bread': baguetteBread,
  banana,
  beans,
  'bell-pepper': bellPepper,
  'bento-box': bentoBox,
  'beverage-box': beverageBox,
  'birthday-cake': birthdayCake,
  blueberries,
  'bowl-with-spoon': bowlWithSpoon,
  bread,
  broccoli,
  'bubble-tea': bubbleTea,
  burrito,
  butter,
  'canned-food': cannedFood,
  carrot,
  'cheese-wedge': cheeseWedge,
  cherries,
  chestnut,
  'chocolate-bar': chocolateBar,
  chopsticks,
  coconut,
  'cooked-rice': cookedRice,
  cookie,
  cooking,
  croissant,
  cucumber,
  'cup-with-straw': cupWithStraw,
  cupcake,
  'curry-rice': curryRice,
  custard,
  'cut-of-meat': cutOfMeat,
  dumpling,
  'ear-of-corn': earOfCorn,
  egg,
  eggplant,
  falafel,
  fish,
  flatbread,
  'fork-and-knife-with-plate': forkAndKnifeWithPlate,
  'french-fries': frenchFries,
  'fried-shrimp': friedShrimp,
  garlic,
  'ginger-root': gingerRoot,
  'glass-of-milk': glassOfMilk,
  grapes,
  'green-apple': greenApple,
  'green-salad': greenSalad,
  hamburger,
  herb,
  'honey-pot': honeyPot,
  'hot-beverage': hotBeverage,
  'hot-dog': hotDog,
  'hot-pepper': hotPepper,
  ice,
  'ice-cream': iceCream,
  jar,
  'kitchen-knife': kitchenKnife,
  'kiwi-fruit': kiwiFruit,
  'leafy-green': leafyGreen,
  lemon,
  mango,
  'meat-on-bone': meatOnBone,
  melon,
  mushroom,
  oden,
  olive,
  onion,
  oyster,
  pancakes,
  'pea-pod': peaPod,
  peach,
  peanuts,
  pear,
  pie,
  pineapple,
  pizza,
  popcorn,
  'pot-of-food': potOfFood,
  potato,
  'poultry-leg': poultryLeg,
  'pouring-liquid': pouringLiquid,
  pretzel,
  'red-apple': redApple,
  'rice-ball': riceBall,
  'rice-cracker': riceCracker,
  'roasted-sweet-potato': roastedSweetPotato,
  sake,
  salt,
  sandwich,
  'shallow-pan-of-food': shallowPanOfFood,
  'sheaf-of-rice': sheafOfRice,
  shortcake,
  shrimp,
  'soft-ice-cream': softIceCream,
  spaghetti,
  'steaming-bowl': steamingBowl,
  strawberry,
  'stuffed-flatbread': stuffedFlatbread,
  sushi,
  taco,
  tangerine,
  tomato,
  'tropical-drink': tropicalDrink,
  waffle,
  watermelon,
};
