/** An ordinary pasted text of about 1,500 characters. */
export const SAMPLE_NOTES = `The water cycle

Water moves between the oceans, the air and the land in a loop that is driven by energy from the sun. Evaporation is the change of liquid water into vapour at the surface of seas and lakes. Evaporation speeds up when the air is warm, dry and windy. About 86 percent of the vapour in the atmosphere comes from the oceans.

Transpiration is the release of vapour through small pores in the leaves of plants. A plant slows transpiration during a drought by closing those pores.

Condensation is the change of vapour into droplets as rising air cools. Condensation needs specks of dust or salt on which the droplets can form. Clouds appear when billions of these droplets gather at the same height.

Precipitation is water that falls from clouds as rain, snow or hail. Precipitation begins when droplets merge and grow too heavy for the rising air to hold. Mountains receive more precipitation on the side that faces the wind.

Infiltration is the soaking of water into the soil. Infiltration is fastest in sandy ground, because the gaps between the grains are wide. Water that sinks deep enough collects in layers of porous rock, where it can stay for centuries.

Runoff is water that flows over the ground into streams and rivers. Runoff increases in cities, because roads and roofs keep rain from reaching the soil. Heavy runoff carries fertiliser from fields into lakes, where it feeds blooms of algae.`;
