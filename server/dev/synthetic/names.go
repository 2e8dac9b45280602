package synthetic

import "strings"

var (
	nameStems = strings.Fields(`Ahorn Bären Berg Birken Buchen Burg Eichen Erlen Eschen Falken Feld Finken Fuchs Garten Grün
		Hasel Heide Hirsch Kirch Kloster König Lerchen Linden Markt Mühlen Rosen Sand Schloss Schön See Sonnen Stein
		Tannen Teich Ulmen Wald Weiden Weißen Wiesen Wolfs`)
	streetSuffixes   = strings.Fields("straße str. weg platz allee ring gasse brücke park hof damm siedlung")
	townPrefixes     = strings.Fields("Alt Groß Hohen Klein Lang Mittel Neu Nieder Ober Unter")
	townSuffixes     = strings.Fields("au bach dorf hain hausen heim leben roda stadt thal")
	villageStopNames = strings.Fields("Abzweig Dorfplatz Feuerwehr Gasthof Kirche Ortsmitte Schule Wendeplatz")
)

func (n *Network) generateStreetName() string {
	return n.pickString(nameStems) + n.pickString(streetSuffixes)
}

func (n *Network) generateTownName() string {
	return n.pickString(townPrefixes) + strings.ToLower(n.pickString(nameStems)) + n.pickString(townSuffixes)
}

func (n *Network) pickString(candidates []string) string {
	return candidates[n.random.IntN(len(candidates))]
}
